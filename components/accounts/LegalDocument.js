import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { Card, HeroCard, Screen, Text } from '../ui';
import IconList from './IconList';

/** `document` is one of those in constants/legal. */
export default function LegalDocument({ document: { title, summary, sections } }) {
  return (
    <Screen title={title}>
      <HeroCard variant="neutral" style={styles.summary}>
        <Text role="heading" variant="overline" color="muted">
          In short
        </Text>
        <IconList items={summary} />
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
  section: { gap: spacing.sm },
});
