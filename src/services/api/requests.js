/** @typedef {keyof import('./schema').paths} ApiPath */
/** @typedef {{method: string, path: string, query?: object, body?: object}} ApiRequest */

/**
 * Describes one API call. Pass `method` and `pathTemplate` as literals: a test finds every call
 * in the source and checks it against the server's OpenAPI file.
 *
 * @param {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @param {ApiPath} pathTemplate
 * @param {{params?: object, query?: object, body?: object, timeoutMs?: number}} [options]
 * @returns {ApiRequest}
 */
export const buildRequest = (method, pathTemplate, {params, ...options} = {}) => ({
  method,
  path: pathTemplate.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name])),
  ...options,
});
