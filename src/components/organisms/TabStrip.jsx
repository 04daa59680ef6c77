import { View } from 'react-native';
import { Badge } from '#components/atoms/Badge';
import { Icon } from '#components/atoms/Icon';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './TabStrip.styles.js';

const Tab = ({ name, icon, label, badge, isDone, isActive, underlined, navigation }) => {
  const { styles, theme } = useStyles(stylesFor);
  const ink = isActive ? 'gold' : 'onHeaderQuiet';
  return (
    <Touchable
      role="tab"
      label={badge ? `${label} (${badge})` : label}
      aria-selected={isActive}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isActive && underlined && styles.underlined]}
    >
      <View>
        <Icon
          name={isDone ? 'done' : icon}
          size={20}
          color={theme.colors[isDone ? 'doneOnHeader' : ink]}
        />
        {badge > 0 && (
          <View style={styles.badge}>
            <Badge count={badge} />
          </View>
        )}
      </View>
      <Text strong centered variant="caption" color={ink} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A navigator's tabs on navy. Each takes the width that its label needs, so that none is cut off. */
export const TabStrip = ({ state, navigation, tabs, underlined }) => {
  const { styles, theme } = useStyles(stylesFor);
  return (
    <View style={styles.strip}>
      <Row role="tablist" gap="none" style={theme.column}>
        {state.routes.map(({ name }, index) => (
          <Tab
            key={name}
            name={name}
            isActive={index === state.index}
            underlined={underlined}
            navigation={navigation}
            {...tabs[name]}
          />
        ))}
      </Row>
    </View>
  );
};
