import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import {
  canRepairHeader,
  describeXyzError,
  repairHeader,
  type XyzError,
} from '@/src/chemistry/xyz';
import { Notice } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';

const COLLAPSED_ERROR_COUNT = 3;

interface ErrorNoticeProps {
  text: string;
  errors: XyzError[];
  onRepair: (repairedText: string) => void;
}

/** Shows the first error with its fix, then the other errors. */
export function ErrorNotice({ text, errors, onRepair }: ErrorNoticeProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ERROR_COUNT);
  const [firstError, ...otherErrors] = visibleErrors;
  const { message, hint } = describeXyzError(firstError);

  function getAction() {
    if (canRepairHeader(firstError)) {
      return {
        label: firstError.code === 'missingHeader' ? 'Add header' : 'Add comment line',
        onPress: () => onRepair(repairHeader(text, firstError)),
      };
    }
    if (visibleErrors.length < errors.length) {
      return {
        label: `Show ${errors.length - visibleErrors.length} more`,
        onPress: () => setIsExpanded(true),
      };
    }
    return undefined;
  }

  return (
    <Notice
      tone="error"
      title={message}
      message={`${hint} Your structure is unchanged.`}
      action={getAction()}
    >
      {otherErrors.map(error => (
        <Text key={error.line} variant="label" font="medium" color="errorText" style={styles.error}>
          {describeXyzError(error).message}
        </Text>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACING.xxs },
});
