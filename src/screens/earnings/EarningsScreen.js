// A worker's earnings for a period. Without `workerId`, it lists the workers to choose from.
import { WorkerChooser } from './WorkerChooser';
import { WorkerEarnings } from './WorkerEarnings';

export function EarningsScreen({ navigation, route }) {
    const { workerId, period } = route.params ?? {};
    if (!workerId) {
        return (
            <WorkerChooser
                onChoose={(worker) => navigation.push('Earnings', { workerId: worker.id, period })}
            />
        );
    }
    return <WorkerEarnings workerId={workerId} chosenPeriod={period} />;
}
