import IconButton from './IconButton';

const TorchButton = ({isOn, onChange}) => (
  <IconButton
    icon={isOn ? 'flashlight-off' : 'flashlight'}
    label={isOn ? 'Turn the torch off' : 'Turn the torch on'}
    color="onDark"
    onPress={() => onChange(!isOn)}
  />
);

export default TorchButton;
