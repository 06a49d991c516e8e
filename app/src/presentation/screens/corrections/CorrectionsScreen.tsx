import { type ReactNode, useState } from 'react';
import { Button, Empty, Loaded, Screen } from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { correctionsStore } from '../../store/corrections.store';
import { CorrectionCard } from './CorrectionCard';

const PAGE_SIZE = 25;

export function CorrectionsScreen(): ReactNode {
  const { siteId, isOwner } = useSite();
  const navigation = useAppNavigation();
  const corrections = useRemote(correctionsStore, { siteId });
  const [shown, setShown] = useState(PAGE_SIZE);

  return (
    <Screen
      title="Corrections"
      updatedAt={corrections.updatedAt}
      footer={
        isOwner && (
          <Button
            icon="pencil-outline"
            label="Add a correction"
            onPress={() => navigation.navigate('CorrectionForm')}
          />
        )
      }
    >
      <Loaded remote={corrections}>
        {all => (
          <>
            {all.length === 0 && (
              <Empty
                icon="pencil-outline"
                title="No corrections"
                message="If one wild reading spoils a total, touch it on the History graph and correct it, or mark it as unknown. The original is always kept."
              />
            )}
            {all.slice(0, shown).map(correction => (
              <CorrectionCard key={correction.id} correction={correction} />
            ))}
            {all.length > shown && (
              <Button
                variant="plain"
                label="Show older ones"
                onPress={() => setShown(shown + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
