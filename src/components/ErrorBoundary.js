// Catches a render error, so that the user can try again instead of losing the app.
import { Component } from 'react';

import { i18n } from '../i18n';
import { EmptyView, ScreenLayout } from './ds';

export class ErrorBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    render() {
        if (!this.state.error) {
            return this.props.children;
        }
        return (
            <ScreenLayout title={i18n.t('common.appName')}>
                <EmptyView
                    icon="alert-circle"
                    tone="danger"
                    title={i18n.t('common.crash.title')}
                    message={`${i18n.t('common.crash.message')} (${this.state.error.message})`}
                    action={{
                        label: i18n.t('common.tryAgain'),
                        onPress: () => this.setState({ error: null }),
                    }}
                />
            </ScreenLayout>
        );
    }
}
