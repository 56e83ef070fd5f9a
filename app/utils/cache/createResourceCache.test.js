import { createResourceCache } from "./createResourceCache";

const loadResource = async () => ({ dispose: jest.fn() });
const returnResource = (resource) => resource;

test("concurrent users share one load", async () => {
  const { withResource } = createResourceCache(1);
  const load = jest.fn(loadResource);
  await Promise.all([1, 2].map(() => withResource("a", load, returnResource)));
  expect(load).toHaveBeenCalledTimes(1);
});

test("the least recently used resource is disposed", async () => {
  const { withResource } = createResourceCache(1);
  const first = await withResource("a", loadResource, returnResource);
  await withResource("b", loadResource, returnResource);
  expect(first.dispose).toHaveBeenCalledTimes(1);
});

test("a resource evicted while in use is disposed after that use", async () => {
  const { withResource } = createResourceCache(1);
  const first = await withResource("a", loadResource, async (resource) => {
    await withResource("b", loadResource, returnResource);
    expect(resource.dispose).not.toHaveBeenCalled();
    return resource;
  });
  expect(first.dispose).toHaveBeenCalledTimes(1);
});

test("a failed load is tried again", async () => {
  const { withResource } = createResourceCache(1);
  const failLoad = () => Promise.reject(new Error("EIO"));
  await expect(withResource("a", failLoad, returnResource)).rejects.toThrow("EIO");
  expect(await withResource("a", loadResource, () => "loaded")).toBe("loaded");
});
