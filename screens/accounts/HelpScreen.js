import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { emailSupport } from '../../components/accounts/contactLinks';
import HelplineCard from '../../components/accounts/HelplineCard';
import HelpQuestion from '../../components/accounts/HelpQuestion';
import { ListCard, ListRow, Screen, SectionHeading } from '../../components/ui';
import { HELP_TOPICS, SUPPORT_EMAIL } from '../../constants/help';
import { spacing } from '../../styles/theme';

export default function HelpScreen() {
  return (
    <Screen title="Help">
      {HELP_TOPICS.map(({ title, questions }) => (
        <Fragment key={title}>
          <SectionHeading variant="overline" title={title} style={styles.heading} />
          <ListCard>
            {questions.map((item) => (
              <HelpQuestion key={item.question} {...item} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeading variant="overline" title="Talk to someone" style={styles.heading} />
      <ListCard>
        <ListRow
          icon="email-outline"
          title="Email Fantail"
          subtitle={SUPPORT_EMAIL}
          onPress={() => emailSupport('Help with Fantail')}
        />
      </ListCard>
      <HelplineCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
