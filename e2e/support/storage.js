/**
 * Truncates the first stored value whose key contains `keyPart` to `length`, and restarts the app.
 * Resolves to the truncated text.
 */
const truncateStoredValue = async (page, keyPart, length) => {
  const truncatedText = await page.evaluate(
    async options => {
      const {storage} = window.dhuriPreview;
      const key = (await storage.getAllKeys()).sort().find(name => name.includes(options.keyPart));
      const text = (await storage.getItem(key)).slice(0, options.length);
      await storage.setItem(key, text);
      return text;
    },
    {keyPart, length},
  );
  await page.reload();
  return truncatedText;
};

/** Makes each stored value whose key contains `keyPart` invalid JSON of the same length. */
const garbleStoredValues = (page, keyPart) =>
  page.evaluate(async part => {
    const {storage} = window.dhuriPreview;
    for (const key of (await storage.getAllKeys()).filter(name => name.includes(part))) {
      await storage.setItem(key, (await storage.getItem(key)).replace('{', '?'));
    }
  }, keyPart);

module.exports = {garbleStoredValues, truncateStoredValue};
