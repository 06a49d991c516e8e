import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { Offer } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

interface Props extends PropsWithChildren {
  title: string;
  action?: Offer;
}

/** A heading with an optional link, above what it names. */
export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="gutter">
      <Row style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm, marginLeft: SPACE.xs },
  title: { flex: 1 },
});
