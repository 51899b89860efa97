import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../button';
import { Header } from '../header';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { Text } from '../text';
import { useIsTablet } from '../use-is-tablet';
import type { Submission } from './use-submission';

interface FormScreenProps {
  title: string;
  message?: string;
  submitLabel: string;
  destructive?: boolean;
  submission: Submission;
  onBack: () => void;
  children: ReactNode;
}

/** A short form. Its button rides above a phone's keyboard, and follows the fields on a tablet. */
export function FormScreen(props: FormScreenProps) {
  const { title, message, submitLabel, destructive, submission, onBack, children } = props;
  const isTablet = useIsTablet();

  const action = (
    <>
      {submission.failure !== undefined && <Notice tone="wrong" message={submission.failure} />}
      <Button
        label={submitLabel}
        tone={destructive ? 'wrong' : 'primary'}
        isBusy={submission.isBusy}
        onPress={submission.submit}
      />
    </>
  );

  return (
    <Screen ground="surface" header={<Header onBack={onBack} />} footer={!isTablet && action}>
      <View style={[styles.form, isTablet && styles.onTablet]}>
        <View style={styles.lead}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
        </View>
        {children}
        {isTablet && action}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, marginTop: -SPACE.sm },
  onTablet: { width: 440, alignSelf: 'center', marginTop: SPACE.xl },
  lead: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
