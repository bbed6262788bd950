import { useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './src/components/common';
import { SessionStoreContext } from './src/hooks/useStores';
import { MapCanvasContext, type MapCanvasComponent } from './src/map';
import { SessionGate } from './src/navigation/navigators/SessionGate';
import type { Services } from './src/services';
import { createSessionStore } from './src/stores/session/sessionStore';
import { layout } from './src/styles';

interface AppProps {
  services: Services;
  MapCanvas: MapCanvasComponent;
}

export const App = ({ services, MapCanvas }: AppProps) => {
  const [sessionStore] = useState(() => createSessionStore(services));
  useEffect(() => sessionStore.getState().start(), [sessionStore]);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        {/* Android draws edge to edge, so neither platform resizes the window for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <MapCanvasContext value={MapCanvas}>
            <SessionStoreContext value={sessionStore}>
              <RenderErrorBoundary>
                <SessionGate />
              </RenderErrorBoundary>
            </SessionStoreContext>
          </MapCanvasContext>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
