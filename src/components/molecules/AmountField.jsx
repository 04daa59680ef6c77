import { useFormat } from '#hooks/app/useFormat';
import { TextField } from './TextField.jsx';

export const AmountField = (props) => (
  <TextField keypad="amount" prefix={useFormat().currencyMark} {...props} />
);
