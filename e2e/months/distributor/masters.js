const GUJARAT_GSTIN = '24AAKCS4821M1Z2';
const MAHARASHTRA_GSTIN = '27AAKCS4821M1ZW';
const VAYU_GSTIN = '27AAACV5540R1ZR';
const FAN = {name: 'Ceiling fan 1200 mm', barcode: '8901000000019'};
const BULB = {name: 'LED bulb 9 W', barcode: '8901000000026'};
const LANTERN = {name: 'Solar lantern', barcode: '8901000000033'};

const ITEM_LINES = [
  'Item code,Item name,Barcode,Unit,HSN,GST,Sale price,Purchase price,Reorder level',
  `FAN-48,${FAN.name},${FAN.barcode},pcs,841451,18,1500,1100,40`,
  `LED-9,${BULB.name},${BULB.barcode},pcs,853952,18,80,50,500`,
  `SOL-5,${LANTERN.name},${LANTERN.barcode},pcs,940550,5,600,400,0`,
];

const PARTY_LINES = [
  'Name,Type,GSTIN,PAN,Address,City,PIN code,Credit days,Opening balance',
  'Patel Electric Stores,Customer,24AAFFP3310K1ZI,,8 Station Road,Anand,388001,30,35400',
  'Deccan Lights,Customer,27AABCD7712L1ZI,,41 Budhwar Peth,Pune,411002,15,',
  `Vayu Fans,Supplier,${VAYU_GSTIN},,MIDC Ambad,Nashik,422010,30,59000`,
  'Roshni Lamps,Supplier,24AAGFR9021H1ZA,,GIDC Naroda,Ahmedabad,382330,15,',
  'Jay Ambe Roadways,Supplier,,AAJFJ2208C,Narol Circle,Ahmedabad,382405,0,',
];

const STOCK_LINES = [
  'Item code,Godown,Qty,Rate',
  'FAN-48,Aslali godown,30,1000',
  'LED-9,Aslali godown,400,48',
  'SOL-5,Aslali godown,50,400',
  'LED-9,Wagholi godown,100,48',
];

const UNPAID_INVOICE_LINES = [
  'Party,Invoice no,Date,Pending amount',
  'Patel Electric Stores,SED/871,15-11-2025,35400',
];

module.exports = {
  BULB,
  FAN,
  GUJARAT_GSTIN,
  ITEM_LINES,
  LANTERN,
  MAHARASHTRA_GSTIN,
  PARTY_LINES,
  STOCK_LINES,
  UNPAID_INVOICE_LINES,
  VAYU_GSTIN,
};
