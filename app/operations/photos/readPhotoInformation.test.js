import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { createJpegBytes } from "../../../test/helpers/runtimeFixture";
import { readPhotoInformation } from "./readPhotoInformation";

async function readInformation(exif) {
  const services = createFakeServices();
  await services.fileSystem.writeBytes("file:///documents/photos/a.jpg", createJpegBytes({ exif }));
  return readPhotoInformation({ services }, "photos/a.jpg");
}

const createLocation = (degrees) => ({
  latitudeRef: "S",
  latitude: [degrees, 0, 0],
  longitudeRef: "E",
  longitude: [0, 0, 0],
});

test.each([
  [{ make: "FUJIFILM", model: "X100V" }, { camera: "FUJIFILM X100V" }],
  [{ make: "NIKON CORPORATION", model: "NIKON Z 6" }, { camera: "NIKON Z 6" }],
  [{ lensModel: "XF23mmF2" }, { lens: "XF23mmF2" }],
  [
    { iso: 400, fNumber: 2.8, focalLength: 23 },
    { iso: 400, aperture: "ƒ/2.8", focalLength: "23 mm" },
  ],
  [{ exposureTime: 1 / 250 }, { shutter: "1/250" }],
  [{ exposureTime: 2.5 }, { shutter: "2.5 s" }],
  [{ fNumber: 0 }, { aperture: null }],
  [{ dateTime: "2026:05:17 09:41:00" }, { date: expect.stringMatching(/17.*2026.*9.41/) }],
  [{ dateTime: "0000:00:00 00:00:00" }, { date: null }],
  [createLocation(33), { hasLocation: true }],
  [createLocation(0), { hasLocation: false }],
  [undefined, { camera: null, date: null, iso: null, hasLocation: false }],
])("the tags %j are shown as %j", async (exif, expected) => {
  expect(await readInformation(exif)).toMatchObject(expected);
});
