import { getGamutMatrix } from "./gamutMatrix";
import { getInputSpace } from "./inputSpaces";

test("Rec. 709 to Rec. 2020 gives the matrix of ITU-R BT.2087", () => {
  const matrix = getGamutMatrix(getInputSpace("srgb").primaries, getInputSpace("f-log").primaries);
  const expected = [0.6274, 0.0691, 0.0164, 0.3293, 0.9195, 0.088, 0.0433, 0.0114, 0.8956];
  expect(matrix).toEqual(expected.map((value) => expect.closeTo(value, 4)));
});
