// A location field: a point from the map, a point from GPS, or none.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, FieldFrame, SelectBox } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatLocation } from './formatLocation';
import { LocationSheet } from './LocationSheet';

export function FormLocationInput({ form, name }) {
    const { t } = useTranslation();
    const { field } = useFormField({ form, name });
    const [sheet, setSheet] = useState(null);
    // A GPS fix can take half a minute. It must not replace a choice that was made meanwhile.
    const isAwaitingGps = useRef(false);
    const gpsAction = useAsyncAction(useServices().location.getCurrentLocation, {
        onSuccess: (location) => isAwaitingGps.current && setLocation(location),
        onError: (gpsError) => isAwaitingGps.current && setSheet({ gpsError }),
    });

    function setLocation(location) {
        isAwaitingGps.current = false;
        field.onChange(location);
        setSheet(null);
    }

    function requestGps() {
        isAwaitingGps.current = true;
        gpsAction.run();
    }

    function openMap() {
        isAwaitingGps.current = false;
        setSheet({});
    }

    return (
        <FieldFrame isOptional label={t('location.label')} hint={t('location.hint')}>
            <SelectBox
                icon="map"
                label={t('location.label')}
                text={field.value && formatLocation(t, field.value)}
                placeholder={t('location.pickOnMap')}
                onPress={openMap}
                onClear={() => setLocation(null)}
            />
            <ActionButton
                variant="secondary"
                icon="crosshair"
                label={t('location.useCurrent')}
                isBusy={gpsAction.isPending}
                onPress={requestGps}
            />
            {sheet ? (
                <LocationSheet
                    location={field.value}
                    gpsError={sheet.gpsError}
                    onConfirm={setLocation}
                    onDismiss={() => setSheet(null)}
                />
            ) : null}
        </FieldFrame>
    );
}
