import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { SubscriptionSection } from '../../components/SubscriptionSection.tsx';
import type { TabScreenProps } from '../../navigation/routes.ts';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { AccountActions } from './AccountActions.tsx';
import { NotificationSection } from './NotificationSection.tsx';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const { email } = useUser();
  return (
    <Screen hasTabBar title="Account">
      <Text variant="caption" color="textMuted" style={{ marginTop: -spacing.md }}>
        Signed in as {email}
      </Text>
      <OfflineBanner message="Changes to your account need a connection." />
      <SubscriptionSection />
      <NotificationSection />
      <Section title="Help and privacy">
        <ListGroup>
          <ListRow
            icon={HeartHandshake}
            title="Support lines"
            onPress={() => navigation.navigate('SupportLines')}
          />
          <ListRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow icon={FileText} title="Terms of use" onPress={() => navigation.navigate('Terms')} />
        </ListGroup>
      </Section>
      <AccountActions />
      <Text variant="footnote" color="textMuted" align="center">
        Practice only, not HR or legal advice. All characters are fictional.
      </Text>
    </Screen>
  );
}
