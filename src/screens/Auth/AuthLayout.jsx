import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Stack } from '#components/atoms/Layout';
import { Logo } from '#components/atoms/Logo';
import { Text } from '#components/atoms/Text';
import { useApp } from '#context/AppContext';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './AuthLayout.styles.js';

export const AuthLayout = ({ title, intro, below, children }) => {
  const { styles } = useStyles(stylesFor);
  const { company } = useApp().services;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack style={styles.brand}>
            <Logo size={76} />
            <Text variant="display" color="onHeader">
              Brightshift
            </Text>
            <Text centered color="onHeaderQuiet">
              {company.name}
            </Text>
          </Stack>
          <Stack gap="md" style={styles.card}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {intro && <Text color="quiet">{intro}</Text>}
            {children}
          </Stack>
          {below}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};
