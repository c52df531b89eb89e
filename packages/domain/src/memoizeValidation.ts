import { lazy, mixed, type AnyObject, type ISchema, type Schema } from 'yup';

const MAX_CACHED_CHARACTERS = 1_000_000;

/**
 * Wraps the schema of an array element whose values recur between requests, such as a checklist item. An element that
 * `schema` has accepted unchanged is not validated again. `schema` must not read its parent or a context.
 */
export function memoizeValidation<Element extends AnyObject>(schema: Schema<Element>): ISchema<Element> {
  const passThrough = mixed<Element>().required();
  const acceptedJson = new Set<string>();
  let cachedCharacterCount = 0;

  function isAcceptedUnchanged(element: unknown, json: string): boolean {
    try {
      return JSON.stringify(schema.validateSync(element, { stripUnknown: true, disableStackTrace: true })) === json;
    } catch {
      return false;
    }
  }

  return lazy((element: unknown) => {
    const json = JSON.stringify(element);
    if (acceptedJson.has(json)) return passThrough;
    if (!isAcceptedUnchanged(element, json)) return schema;
    if (cachedCharacterCount > MAX_CACHED_CHARACTERS) {
      acceptedJson.clear();
      cachedCharacterCount = 0;
    }
    acceptedJson.add(json);
    cachedCharacterCount += json.length;
    return passThrough;
  });
}
