import { useState } from 'react';

import { describeFormatError, type FormatError } from '@/src/chemistry/formats';
import { canRepairHeader, repairHeader } from '@/src/chemistry/xyz';
import type { ButtonProps } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';

import { isEditableText } from '../draftText';

interface ErrorNoticeProps {
  text: string;
  errors: FormatError[];
  onRepair: (repairedText: string) => void;
  onFocusLine: (line: number) => void;
}

/** Shows the first error with its fix, and the other errors on request. */
export function ErrorNotice({ text, errors, onRepair, onFocusLine }: ErrorNoticeProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstError, ...otherErrors] = errors;
  const { message, hint } = describeFormatError(firstError);

  const namesOneOfSeveralLines = message.startsWith('Line ') && /[\r\n]/.test(text.trim());

  const actions: ButtonProps[] = [];
  if (canRepairHeader(firstError)) {
    actions.push({
      label: firstError.code === 'missingHeader' ? 'Add header' : 'Add comment line',
      onPress: () => onRepair(repairHeader(text, firstError)),
    });
  } else if ('interpretations' in firstError) {
    for (const interpretation of firstError.interpretations) {
      actions.push({ label: interpretation.label, onPress: () => onRepair(interpretation.text) });
    }
  } else if (namesOneOfSeveralLines && isEditableText(text)) {
    actions.push({
      label: `Go to line ${firstError.line}`,
      onPress: () => onFocusLine(firstError.line),
    });
  }
  if (otherErrors.length > 0) {
    actions.push({
      label: isExpanded ? 'Show fewer' : `Show ${otherErrors.length} more`,
      onPress: () => setIsExpanded(!isExpanded),
    });
  }

  return (
    <Notice
      tone={'interpretations' in firstError ? 'warning' : 'error'}
      title={message}
      message={`${hint} Your structure is unchanged.`}
      actions={actions}
    >
      {isExpanded &&
        otherErrors.map(error => (
          <Text key={error.line} variant="label" font="medium" color="errorText">
            {describeFormatError(error).message}
          </Text>
        ))}
    </Notice>
  );
}
