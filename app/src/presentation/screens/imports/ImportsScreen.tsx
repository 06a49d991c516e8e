import type { ReactNode } from 'react';
import { Button, Hero, Loaded, Screen } from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { importsStore } from '../../store/imports.store';
import { ImportCard } from './ImportCard';
import { KnownLayouts } from './KnownLayouts';
import { useFilePicker } from './useFilePicker';

export function ImportsScreen(): ReactNode {
  const { siteId, isOwner } = useSite();
  const navigation = useAppNavigation();
  const imports = useRemote(importsStore, { siteId });
  const picker = useFilePicker(file =>
    navigation.navigate('ImportFile', { file }),
  );

  return (
    <Screen
      title="Imports"
      updatedAt={imports.updatedAt}
      footer={
        isOwner && (
          <Button
            icon="file-upload-outline"
            label="Choose a file"
            onPress={picker.run}
            isPending={picker.isPending}
          />
        )
      }
    >
      <Loaded remote={imports}>
        {items => (
          <>
            {items.length === 0 && (
              <Hero
                icon="history"
                eyebrow="No imports yet"
                title="Compare with last year from day one"
                detail="Bring in the file that your grid operator or inverter gives you. It never replaces what your gateway measured."
              />
            )}
            {items.map(item => (
              <ImportCard key={item.id} item={item} />
            ))}
            <KnownLayouts />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
