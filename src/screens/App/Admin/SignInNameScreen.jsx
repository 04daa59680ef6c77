import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { signInNameSchema } from '#domain/kinds/profiles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { RecordGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { SignInNameFields } from './SignInNameFields.jsx';

export const SignInNameScreen = ({ route }) => {
  const { t } = useTranslation('admin');
  const administer = useAdminister();
  return (
    <RecordGate collection="profiles" id={route.params.id}>
      {(person) =>
        person.erased ? (
          <UnavailableScreen />
        ) : (
          <FormScreen
            title={t('auth:login')}
            subtitle={person.full_name}
            schema={signInNameSchema}
            values={person}
            onSave={(values) => administer('changeSignInName', person.id, values)}
          >
            <SignInNameFields person={person} />
            <Callout tone="amber" body={t('signInNameWarning')} />
          </FormScreen>
        )
      }
    </RecordGate>
  );
};
