import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { PRACTICE_ACCESS_QUERY_KEY } from '../../api/practiceAccess.ts';
import { useServices } from '../../services/services.ts';
import { useRequiredContext } from '../../ui/useRequiredContext.ts';
import type { ConversationController } from './state/conversationController.ts';
import { type ConversationRegistry, createConversationRegistry } from './state/conversationRegistry.ts';

const RegistryContext = createContext<ConversationRegistry | null>(null);

export function useConversationController(sessionId: string): ConversationController {
  return useRequiredContext(RegistryContext, 'ConversationProvider').getController(sessionId);
}

/** Delivers held messages and wrap-ups whichever screen is open, and shows the Crisis screen when one needs it. */
export function ConversationProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [registry] = useState(() =>
    createConversationRegistry({
      ...services,
      onCrisis: () => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Crisis' }] }),
      onSessionEnd: () => void queryClient.invalidateQueries({ queryKey: PRACTICE_ACCESS_QUERY_KEY }),
    }),
  );

  useEffect(() => registry.disposeControllers, [registry]);
  useQuery({
    queryKey: ['conversations', 'restore'],
    queryFn: () => registry.restoreConversations().then(() => null),
  });

  return <RegistryContext value={registry}>{children}</RegistryContext>;
}
