const DATE_FORMAT = {
  day: "numeric",
  month: "long",
  year: "numeric",
  hour: "numeric",
  minute: "2-digit",
};

/** Formats the result of readPhotoTags for display. A value that the photo lacks is null. */
export function describeCapture({ exif = {}, gps = {} }) {
  return {
    camera: describeCamera(readText(exif.Make), readText(exif.Model)),
    lens: readText(exif.LensModel),
    date: describeDate(readText(exif.DateTimeOriginal ?? exif.DateTime)),
    iso: [exif.ISOSpeedRatings?.value].flat()[0] || null,
    aperture: describeRational(exif.FNumber, (value) => `ƒ/${roundToTenth(value)}`),
    shutter: describeRational(exif.ExposureTime, describeExposureTime),
    focalLength: describeRational(exif.FocalLength, (value) => `${roundToTenth(value)} mm`),
    // Android's photo picker overwrites coordinates with zeroes.
    hasLocation: Boolean(gps.Latitude || gps.Longitude),
  };
}

function readText(tag) {
  return String(tag?.description ?? "").trim() || null;
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

function describeRational(tag, describeValue) {
  const value = tag?.value?.[0] / tag?.value?.[1];
  return Number.isFinite(value) && value > 0 ? describeValue(value) : null;
}

function describeExposureTime(seconds) {
  return seconds < 0.3 ? `1/${Math.round(1 / seconds)}` : `${roundToTenth(seconds)} s`;
}

/** Some makers repeat their name in the model: "NIKON CORPORATION" and "NIKON Z 6". */
function describeCamera(make, model) {
  if (!make || !model) return model ?? make;
  const [brand] = make.split(" ");
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

/** EXIF dates are in the camera's local time, and are shown without conversion. */
function describeDate(text) {
  const [year, month, day, hour, minute] = (text ?? "").split(/\D+/).map(Number);
  const date = new Date(year, month - 1, day, hour, minute);
  return year > 0 && !Number.isNaN(date.getTime())
    ? date.toLocaleString(undefined, DATE_FORMAT)
    : null;
}
