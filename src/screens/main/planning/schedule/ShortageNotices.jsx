import Notice from '../../../../components/Notice';
import {useShortages} from './useShortages';

const formatNames = shortages => shortages.map(({material}) => material.item_name).join(', ');

const ShortageNotices = ({order}) => {
  const {onOrder, toMake} = useShortages(order);
  return (
    <>
      {onOrder.length > 0 && (
        <Notice
          tone="info"
          icon="truck-outline"
          message={`Already ordered: ${formatNames(onOrder)}.`}
        />
      )}
      {toMake.length > 0 && (
        <Notice
          tone="info"
          icon="factory"
          message={`Made in-house: ${formatNames(toMake)}. Plan shows any work order still needed.`}
        />
      )}
    </>
  );
};

export default ShortageNotices;
