import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, ProgressBar, Row, Text } from '../../components';
import { useSite, useTheme } from '../../hooks';

interface Props {
  /** From 0 to 1. */
  sent: number;
  /** What the server does once it has the whole file. */
  work: string;
}

export function UploadProgress({ sent, work }: Props): ReactNode {
  const { format } = useSite();
  const { colors } = useTheme();
  const percent = format.percent(Math.floor(100 * sent));
  return (
    <Column>
      <Row role="status" justify="space-between">
        <Text variant="strong">
          {sent < 1 ? `Sending the file… ${percent}` : `${work}…`}
        </Text>
        <ActivityIndicator aria-hidden color={colors.muted} />
      </Row>
      <ProgressBar label="Sent so far" fraction={sent} />
    </Column>
  );
}
