import {selectActiveBoms} from '../../../redux/selectors/boms';
import {selectAllEmployees} from '../../../redux/selectors/employees';
import {selectUnsortedItems} from '../../../redux/selectors/items';
import {selectOpeningDocuments} from '../../../redux/selectors/openingDocuments';
import {selectPartiesById} from '../../../redux/selectors/parties';
import {selectPriceLists} from '../../../redux/selectors/pricing';
import {selectStockBalances} from '../../../redux/selectors/stock';
import {BOM_IMPORTER} from '../../../services/imports/masters/boms';
import {EMPLOYEE_IMPORTER} from '../../../services/imports/masters/employees';
import {ITEM_IMPORTER} from '../../../services/imports/masters/items';
import {BILL_IMPORTER, INVOICE_IMPORTER} from '../../../services/imports/masters/openingDocuments';
import {STOCK_IMPORTER} from '../../../services/imports/masters/openingStock';
import {PARTY_IMPORTER} from '../../../services/imports/masters/parties';
import {PRICE_IMPORTER} from '../../../services/imports/masters/prices';
import {
  describeBom,
  describeDocument,
  describeEmployee,
  describeItem,
  describeParty,
  describePrice,
  describeStock,
  listDocumentTotals,
  listItemTotals,
  listPartyTotals,
  listStockTotals,
} from './recordText';

const countOpeningDocuments = (state, kind) =>
  selectOpeningDocuments(state).filter(document => document.kind === kind).length;

/** In the order to import them. `optionNames` are the fields that ImportOptions shows. */
export const IMPORT_KINDS = {
  items: {
    label: 'Items',
    noun: ['item'],
    icon: 'package-variant-closed',
    description: 'With HSN, GST, rates and stock',
    permission: 'item.create',
    importer: ITEM_IMPORTER,
    isInTallyExport: true,
    optionNames: ['location_id', 'date'],
    describeRecord: describeItem,
    listTotals: listItemTotals,
    selectCount: state => selectUnsortedItems(state).length,
  },
  parties: {
    label: 'Parties',
    noun: ['party', 'parties'],
    icon: 'account-group-outline',
    description: 'Customers and suppliers, with balances',
    permission: 'party.create',
    importer: PARTY_IMPORTER,
    isInTallyExport: true,
    optionNames: ['partyType', 'branch_id', 'date'],
    describeRecord: describeParty,
    listTotals: listPartyTotals,
    selectCount: state => selectPartiesById(state).size,
  },
  stock: {
    label: 'Opening stock',
    noun: ['stock line'],
    icon: 'warehouse',
    description: 'By location and batch, if not with the items',
    permission: 'stock.move',
    importer: STOCK_IMPORTER,
    optionNames: ['location_id', 'date'],
    describeRecord: describeStock,
    listTotals: listStockTotals,
    selectCount: state => selectStockBalances(state).length,
  },
  invoices: {
    label: 'Unpaid invoices',
    noun: ['invoice'],
    icon: 'file-document-outline',
    description: 'What customers owe, invoice by invoice',
    permission: 'opening_document.create',
    importer: INVOICE_IMPORTER,
    isInTallyExport: true,
    optionNames: ['branch_id'],
    describeRecord: describeDocument,
    listTotals: listDocumentTotals,
    selectCount: state => countOpeningDocuments(state, 'INVOICE'),
  },
  bills: {
    label: 'Unpaid bills',
    noun: ['bill'],
    icon: 'receipt-text-outline',
    description: 'What you owe suppliers, bill by bill',
    permission: 'opening_document.create',
    importer: BILL_IMPORTER,
    isInTallyExport: true,
    optionNames: ['branch_id'],
    describeRecord: describeDocument,
    listTotals: listDocumentTotals,
    selectCount: state => countOpeningDocuments(state, 'PURCHASE_BILL'),
  },
  prices: {
    label: 'Price lists',
    noun: ['rate'],
    icon: 'tag-multiple-outline',
    description: 'Rates before GST, one list in a file',
    permission: 'price_list.manage',
    importer: PRICE_IMPORTER,
    optionNames: ['name', 'side'],
    describeRecord: describePrice,
    selectCount: state => selectPriceLists(state).length,
  },
  boms: {
    label: 'BOMs',
    noun: ['BOM'],
    icon: 'file-tree-outline',
    description: 'One line for each component',
    permission: 'bom.create',
    importer: BOM_IMPORTER,
    optionNames: [],
    describeRecord: describeBom,
    selectCount: state => selectActiveBoms(state).length,
  },
  employees: {
    label: 'Employees',
    noun: ['employee'],
    icon: 'badge-account-outline',
    description: 'With pay, PF, ESI and bank details',
    permission: 'employee.manage',
    importer: EMPLOYEE_IMPORTER,
    optionNames: ['branch_id'],
    describeRecord: describeEmployee,
    selectCount: state => selectAllEmployees(state).length,
  },
};
