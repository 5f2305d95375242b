import {selectPermissionCheck} from '../../../src/redux/selectors/session';
import {MASTER_ACTIONS} from './masterActions';
import {PRODUCTION_ACTIONS} from './productionActions';
import {STOCK_ACTIONS} from './stockActions';
import {TRADE_ACTIONS} from './tradeActions';

/**
 * An action is `{weight, permissions, build}`. `build(state, random)` returns an OperationDraft from
 * the app's own builder, or nothing when the device has no record to apply it to.
 */
const ACTIONS = {...MASTER_ACTIONS, ...STOCK_ACTIONS, ...TRADE_ACTIONS, ...PRODUCTION_ACTIONS};

const WEIGHTED_NAMES = Object.entries(ACTIONS).flatMap(([name, {weight}]) =>
  Array(weight).fill(name),
);

export const buildDraft = (name, state, random) => {
  const {permissions = [], build} = ACTIONS[name];
  const draft = selectPermissionCheck(state)(...permissions) && build(state, random);
  return draft ? {...draft, editor: {screen: name}} : undefined;
};

export const buildRandomDraft = (state, random) =>
  buildDraft(random.drawElement(WEIGHTED_NAMES), state, random) ?? buildRandomDraft(state, random);
