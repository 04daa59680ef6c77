import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useStyles } from '#themes/useStyles';
import { styles } from './Input.styles.js';

export const Input = ({ label, lines, button, ...props }) => {
  const { s, theme } = useStyles(styles);
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        multiline={Boolean(lines)}
        style={[s.input, !lines && s.singleLine, button && s.besideButton]}
        contentStyle={
          lines && [s.lines, { minHeight: lines * theme.type.body.lineHeight + theme.space.xl }]
        }
        {...props}
      />
      {button && <View style={s.button}>{button}</View>}
    </View>
  );
};
