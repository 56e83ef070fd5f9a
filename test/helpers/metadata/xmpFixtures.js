const NAMESPACES = {
  acme: "http://acme.example/1.0/",
  Container: "http://ns.google.com/photos/1.0/container/",
  crs: "http://ns.adobe.com/camera-raw-settings/1.0/",
  dc: "http://purl.org/dc/elements/1.1/",
  "drone-dji": "http://www.dji.com/drone-dji/1.0/",
  exif: "http://ns.adobe.com/exif/1.0/",
  GCamera: "http://ns.google.com/photos/1.0/camera/",
  GDepth: "http://ns.google.com/photos/1.0/depthmap/",
  hdrgm: "http://ns.adobe.com/hdr-gain-map/1.0/",
  Iptc4xmpCore: "http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/",
  Iptc4xmpExt: "http://iptc.org/std/Iptc4xmpExt/2008-02-29/",
  "mwg-rs": "http://www.metadataworkinggroup.com/schemas/regions/",
  photoshop: "http://ns.adobe.com/photoshop/1.0/",
  stArea: "http://ns.adobe.com/xmp/sType/Area#",
  stDim: "http://ns.adobe.com/xap/1.0/sType/Dimensions#",
  tiff: "http://ns.adobe.com/tiff/1.0/",
  xmp: "http://ns.adobe.com/xap/1.0/",
};

/** A packet with a rating of 4 and the given properties, padded as editors pad it. */
export function buildXmp({ attributes = "", elements = "" } = {}) {
  const declarations = Object.entries(NAMESPACES).map(
    ([prefix, uri]) => `xmlns:${prefix}="${uri}"`,
  );
  return Buffer.from(`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="" ${declarations.join(" ")} xmp:Rating="4" ${attributes}>
      ${elements}
    </rdf:Description>
  </rdf:RDF>
</x:xmpmeta>${" ".repeat(100)}<?xpacket end="w"?>\0`);
}

export function buildKeywords(keywords) {
  const items = keywords.map((keyword) => `<rdf:li>${keyword}</rdf:li>`).join("");
  return `<dc:subject><rdf:Bag>${items}</rdf:Bag></dc:subject>`;
}
