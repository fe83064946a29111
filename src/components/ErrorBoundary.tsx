import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStyles } from '../theme/commonStyles';
import { FloodlitPitch } from './home/FloodlitPitch';
import { EmptyState } from './ui/EmptyState';

type State = { hasError: boolean };

/** Replaces a tree that threw while rendering. The store is outside it, so no data changes. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <SafeAreaView style={commonStyles.fill}>
        <ScrollView contentContainerStyle={[commonStyles.screenContent, styles.content]}>
          <EmptyState
            artwork={<FloodlitPitch />}
            title="Play has stopped"
            message="That screen couldn’t open. Everything you saved is safe."
            actionLabel="Try again"
            actionIcon="refresh"
            onAction={() => this.setState({ hasError: false })}
          />
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
