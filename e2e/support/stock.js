/** Saves the Move stock form of `item`. `action` is the label of its chip. */
const enterStock = async (app, item, action, qty) => {
  await app.openScreen('StockEntry', {itemId: item.id});
  await app.pressChip(action);
  await app.fillField('Quantity', qty);
  await app.pressButton('Save');
};

module.exports = {enterStock};
