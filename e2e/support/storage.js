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

module.exports = {truncateStoredValue};
