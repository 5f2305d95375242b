import {createContext} from 'react';
import {Keyboard} from 'react-native';

/** The Set of a form's mounted text inputs. */
export const FormInputsContext = createContext(new Set());

const measureInput = input =>
  new Promise(resolve => input.measureInWindow((x, y, width) => resolve({input, x, y, width})));

/** Orders by position on screen, because conditional fields mount after the fields below them. */
export const focusNextInput = async (inputs, currentInput) => {
  const positions = await Promise.all([...inputs].map(measureInput));
  const orderedInputs = positions
    .filter(position => position.width > 0)
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(position => position.input);
  const nextInput = orderedInputs[orderedInputs.indexOf(currentInput) + 1];
  if (nextInput) {
    nextInput.focus();
  } else {
    Keyboard.dismiss();
  }
};
