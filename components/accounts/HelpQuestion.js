import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { Button, Icon, Text, Touchable } from '../ui';
import { emailSupport } from './contactLinks';

export default function HelpQuestion({ question, answer, link }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  function openLink() {
    if (link.route) navigation.navigate(link.route);
    else emailSupport(link.emailSubject);
  }

  return (
    <View>
      <Touchable
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="label" style={styles.question}>
          {question}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={isExpanded ? 'link' : 'dim'}
        />
      </Touchable>
      {isExpanded && (
        <View style={[styles.answer, !link && styles.answerWithoutLink]}>
          <Text color="muted">{answer}</Text>
          {link && <Button variant="link" label={link.label} onPress={openLink} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  question: { flex: 1 },
  answer: { alignItems: 'flex-start' },
  answerWithoutLink: { paddingBottom: spacing.md },
});
