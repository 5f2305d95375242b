import MetricCard from '../../../components/MetricCard';
import {useHomeFigure} from '../../../hooks/useHomeFigure';

/** `selectFigure(state)` returns the MetricCard props that depend on records. */
const HomeCard = ({label, selectFigure, ...cardProps}) => (
  <MetricCard label={label} {...cardProps} {...useHomeFigure(label, selectFigure)} />
);

export default HomeCard;
