import dayjs from 'dayjs';

const INPUT_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};
const INPUT_STYLE = {
  border: '1px solid #C9CCD4',
  borderRadius: 12,
  font: '20px Inter-SemiBold',
  padding: 16,
};

const Picker = ({mode, value, onSelect}) => {
  const handleChange = ({target}) => {
    if (target.value) {
      onSelect(dayjs(mode === 'date' ? target.value : `2000-01-01 ${target.value}`).toDate());
    }
  };
  return (
    <input
      aria-label="Picker"
      type={mode}
      defaultValue={dayjs(value).format(INPUT_FORMATS[mode])}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
};

export const datePicker = {isDialog: false, Picker};
