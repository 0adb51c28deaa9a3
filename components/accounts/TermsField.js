import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { FIELD_RULES } from '../../utils/accountFields';
import { Button, Checkbox } from '../ui';

export default function TermsField({ control }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    control,
    name: 'acceptedTerms',
    rules: FIELD_RULES.acceptedTerms,
  });

  return (
    <View>
      <Checkbox
        label="I accept the terms of use and the privacy policy"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <View style={styles.links}>
        <Button variant="link" label="Terms of use" onPress={() => navigation.navigate('Terms')} />
        <Button
          variant="link"
          label="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, paddingLeft: 36 },
});
