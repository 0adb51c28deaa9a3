import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Card, HeroCard, Icon, Screen, Text } from '../ui';

/** `document` is one of those in constants/legal. */
export default function LegalDocument({ document: { title, summary, sections } }) {
  return (
    <Screen title={title}>
      <HeroCard variant="neutral" style={styles.summary}>
        <Text role="heading" variant="overline" color="muted">
          In short
        </Text>
        {summary.map(({ icon, text }) => (
          <View key={icon} style={styles.point}>
            <Icon name={icon} size={22} color="link" />
            <Text style={styles.pointText}>{text}</Text>
          </View>
        ))}
      </HeroCard>
      {sections.map(({ heading, paragraphs }, index) => (
        <Card key={heading} style={styles.section}>
          <Text role="heading" variant="subheading">
            {index + 1}. {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.md },
  pointText: { flex: 1 },
  section: { gap: spacing.sm },
});
