import { AlertRuleCard } from './AlertRuleCard.jsx';
import { PermissionBanner } from './PermissionBanner.jsx';
import { RecentAlerts } from './RecentAlerts.jsx';

export const AlertList = ({ spots, isExpanded = false }) => (
    <>
        <PermissionBanner />
        {spots.map((spot) => (
            <AlertRuleCard key={spot.id} spot={spot} isExpanded={isExpanded} />
        ))}
        <RecentAlerts spots={spots} />
    </>
);
