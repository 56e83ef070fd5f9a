import { CodedError } from "../../app/utils/CodedError";

// A `method` is a service name and a method name, such as "photoCodec.encodeHeic".

const MAX_RECORDED_STRING_LENGTH = 500;

const callsByMethod = new Map();
const failuresByMethod = new Map();
const suspensionsByMethod = new Map();

/** Returns the argument list of each call that the app made to `method` since the page loaded. */
export function getCalls(method) {
  return callsByMethod.get(method) ?? [];
}

export function clearCalls() {
  callsByMethod.clear();
}

/** Lets `skipCount` calls of the async `method` pass, then rejects `count` calls with `code`. */
export function failCalls(method, { code = "ERR_INJECTED", skipCount = 0, count = 1 } = {}) {
  failuresByMethod.set(method, { code, skipCount, count });
}

/** Lets `skipCount` calls of the async `method` pass; later ones wait for `resumeCalls`. */
export function suspendCalls(method, { skipCount = 0 } = {}) {
  resumeCalls(method);
  suspensionsByMethod.set(method, { skipCount, ...Promise.withResolvers() });
}

export function resumeCalls(method) {
  suspensionsByMethod.get(method)?.resolve();
  suspensionsByMethod.delete(method);
}

/** Drops payloads, which would otherwise dominate heap measurements. */
function summarizeArgument(argument) {
  if (typeof argument === "function") return null;
  const isLongString = typeof argument === "string" && argument.length > MAX_RECORDED_STRING_LENGTH;
  return isLongString || ArrayBuffer.isView(argument) ? { length: argument.length } : argument;
}

function invokeUnlessFailing(method, invoke) {
  const failure = failuresByMethod.get(method);
  if (!failure || failure.skipCount-- > 0 || failure.count-- <= 0) return invoke();
  return Promise.reject(new CodedError(failure.code, `Injected failure of ${method}`));
}

function interceptCall(method, args, invoke) {
  if (!callsByMethod.has(method)) callsByMethod.set(method, []);
  callsByMethod.get(method).push(args.map(summarizeArgument));

  const suspension = suspensionsByMethod.get(method);
  if (!suspension || suspension.skipCount-- > 0) return invokeUnlessFailing(method, invoke);
  return suspension.promise.then(() => invokeUnlessFailing(method, invoke));
}

function interceptService(serviceName, service) {
  const methodNames = Object.keys(service).filter((key) => typeof service[key] === "function");
  const methods = methodNames.map((name) => [
    name,
    (...args) => interceptCall(`${serviceName}.${name}`, args, () => service[name](...args)),
  ]);
  return Object.assign(Object.create(service), Object.fromEntries(methods));
}

/** Returns `services` with every call recorded and subject to `failCalls` and `suspendCalls`. */
export function interceptCalls(services) {
  return Object.fromEntries(
    Object.entries(services).map(([name, service]) => [name, interceptService(name, service)]),
  );
}
