import type { Site } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { SITE_TYPES } from '../../constants/site-types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsReachable } from '../../hooks/useIsReachable';
import { useRemote } from '../../hooks/useRemote';
import { useSite } from '../../hooks/useSite';
import { closeSite, openSite, siteListStore } from '../../store/sites.store';
import { DISCARD_ELSEWHERE, hasUnsavedForm } from '../../store/unsaved-forms';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ChoiceRows } from '../choices/ChoiceRows';
import { Answers } from '../feedback/ConfirmSheet';
import { Loaded } from '../feedback/Loaded';
import { Sheet } from '../Sheet';

function SiteChoices({
  onChoose,
}: {
  onChoose: (site: Site) => void;
}): ReactNode {
  const { siteId } = useSite();
  const sites = useRemote(siteListStore, { query: {} });
  return (
    <Loaded remote={sites}>
      {list => (
        <ChoiceRows
          label="Site"
          value={siteId}
          options={list.map(({ id, name, type, online }) => ({
            value: id,
            label: name,
            icon: SITE_TYPES[type].icon,
            detail: sites.error
              ? SITE_TYPES[type].label
              : `${SITE_TYPES[type].label} · ${online ? 'Online' : 'Offline'}`,
          }))}
          onChange={id => list.filter(site => site.id === id).forEach(onChoose)}
        />
      )}
    </Loaded>
  );
}

interface Props {
  isOpen: boolean;
  onClose: () => void;
}

/** Leads to another site, to the Site list, or to pairing. */
export function SiteSheet({ isOpen, onClose }: Props): ReactNode {
  const { siteId, isOwner } = useSite();
  const navigation = useAppNavigation();
  // Offline, the Site list may not load, and would leave no way back to this site.
  const isReachable = useIsReachable();
  // iOS shows one sheet at a time, so this one asks by itself.
  const [askedAbout, setAskedAbout] = useState<{ leave: () => void }>();

  function closeThen(next?: () => void): void {
    setAskedAbout(undefined);
    onClose();
    next?.();
  }

  function askThen(leave: () => void): void {
    if (hasUnsavedForm()) setAskedAbout({ leave });
    else closeThen(leave);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={askedAbout ? DISCARD_ELSEWHERE.title : 'Switch site'}
      onClose={() => closeThen()}
    >
      {askedAbout ? (
        <Answers
          question={DISCARD_ELSEWHERE}
          onAnswer={mayLeave =>
            closeThen(mayLeave ? askedAbout.leave : undefined)
          }
        />
      ) : (
        <>
          <SiteChoices
            onChoose={chosen =>
              chosen.id === siteId
                ? closeThen()
                : askThen(() => openSite(chosen))
            }
          />
          <Row align="stretch">
            <Button
              grow
              variant="secondary"
              label="All sites"
              disabled={!isReachable}
              onPress={() => askThen(closeSite)}
            />
            {isOwner && (
              <Button
                grow
                variant="secondary"
                icon="plus"
                label="Add site"
                onPress={() => closeThen(() => navigation.navigate('Pair'))}
              />
            )}
          </Row>
        </>
      )}
    </Sheet>
  );
}
