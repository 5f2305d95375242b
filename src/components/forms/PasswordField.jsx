import {useState} from 'react';
import FieldButton from './FieldButton';
import TextField from './TextField';

const PasswordField = props => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      isRequired
      maxLength={200}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <FieldButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide the password' : 'Show the password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
