import { ScrollView } from 'react-native';
import { Column } from '#components/atoms/Layout';

export const Page = ({ children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
    <Column padded gap="lg">
      {children}
    </Column>
  </ScrollView>
);
