import {
  getSupportLineUrl,
  internationalSupportLines,
  supportByRegion,
  type SupportLine,
} from '@coach/catalog/public';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../services/services.ts';
import { Icon } from '../ui/Icon.tsx';
import { ListGroup } from '../ui/ListGroup.tsx';
import { Section } from '../ui/Section.tsx';
import { Text } from '../ui/Text.tsx';
import { getControlOpacity, radii, spacing, useTheme } from '../ui/theme.ts';
import { useToast } from '../ui/Toast.tsx';
import { useLayoutClass } from '../ui/useLayoutClass.ts';

/** The longest phone number or web address still fits one line of a 320-point screen. */
const MAX_CONTACT_FONT_SCALE = 1.5;

const CHANNELS = {
  call: { verb: 'Call', icon: Phone },
  sms: { verb: 'Text', icon: MessageCircle },
  web: { verb: 'Visit', icon: Globe },
};

function SupportLineLink({ line }: { line: SupportLine }): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutClass();
  const showToast = useToast();
  const { verb, icon } = CHANNELS[line.channel ?? 'call'];
  const instruction = `${verb} ${line.contact}`;

  function openLink(): void {
    Linking.openURL(getSupportLineUrl(line)).catch(() =>
      showToast(`That didn’t open here. ${instruction} from another phone.`),
    );
  }

  return (
    <Pressable
      role="link"
      aria-label={[line.name, instruction, line.note].filter(Boolean).join('. ')}
      onPress={openLink}
      style={({ pressed }) => [styles.link, { opacity: getControlOpacity(pressed) }]}
    >
      <View style={styles.body}>
        <Text variant="label">{line.name}</Text>
        <Text
          variant="bodyStrong"
          color="primary"
          maxFontSizeMultiplier={MAX_CONTACT_FONT_SCALE}
          style={line.channel !== 'web' && styles.phoneNumber}
        >
          {line.contact}
        </Text>
        {line.note ? (
          <Text variant="footnote" color="textMuted">
            {line.note}
          </Text>
        ) : null}
      </View>
      {!isLargeText && (
        <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
          <Icon icon={icon} color="primary" />
        </View>
      )}
    </Pressable>
  );
}

function SupportLineSection({
  title,
  lines,
}: {
  title: string;
  lines: readonly SupportLine[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {lines.map((line) => (
          <SupportLineLink key={line.contact} line={line} />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The lines of the device's region, followed by the international fallback. Needs no connection. */
export function SupportLines(): ReactElement {
  const { regionProvider } = useServices();
  const region = supportByRegion.get(regionProvider.getRegionCode() ?? '');
  return (
    <View style={styles.sections}>
      {region && (
        <>
          <SupportLineSection
            title={`Someone to talk to · ${region.countryName}`}
            lines={region.crisisLines}
          />
          <SupportLineSection title="If anyone is in danger right now" lines={region.emergencyNumbers} />
          <SupportLineSection title="If someone is hurting or controlling you" lines={region.abuseLines} />
        </>
      )}
      <SupportLineSection
        title={region ? 'In another country' : 'Someone to talk to'}
        lines={internationalSupportLines}
      />
      <Text variant="bodyStrong">
        Wherever you are, if anyone is in danger right now, call your local emergency number.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  phoneNumber: { fontSize: 20, lineHeight: 28 },
  icon: { borderRadius: radii.pill, padding: spacing.md },
});
