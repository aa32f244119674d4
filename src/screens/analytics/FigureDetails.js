// The amounts below a row's title, one a line.
import { AppText } from '../../components/ds';

export function FigureDetails({ details }) {
    return details.map((detail) => (
        <AppText key={detail} isNumeric variant="secondary">
            {detail}
        </AppText>
    ));
}
