import axios from 'axios';
import { useEffect, useState } from 'react';
import { CONSOLE_API_PREFIX, type ConsoleState, type SendCommand } from './protocol';

const POLL_INTERVAL_MS = 1_000;
const NOTICE_DURATION_MS = 3_000;

const client = axios.create({ baseURL: CONSOLE_API_PREFIX });

interface Notice {
  role: 'status' | 'alert';
  text: string;
}

interface Console {
  state: ConsoleState | null;
  notice: Notice | null;
  sendCommand: SendCommand;
}

function buildErrorNotice(error: unknown): Notice {
  const message = axios.isAxiosError<{ message?: string }>(error) && error.response?.data.message;
  return { role: 'alert', text: message || 'Not connected. Start npm run dev again.' };
}

export function useConsole(productQuery: string): Console {
  const [state, setState] = useState<ConsoleState | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  const [commandCount, setCommandCount] = useState(0);

  // A change of commandCount restarts the poll, which shows a command's effect at once.
  useEffect(() => {
    let isCurrent = true;
    function loadState(): void {
      client.get<ConsoleState>('/state', { params: { productQuery } }).then(
        ({ data }) => isCurrent && setState(data),
        error => setNotice(buildErrorNotice(error)),
      );
    }
    loadState();
    const timer = setInterval(loadState, POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [productQuery, commandCount]);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const sendCommand: SendCommand = async (command, successMessage) => {
    try {
      await client.post('/commands', command);
      setNotice(successMessage ? { role: 'status', text: successMessage } : null);
      setCommandCount(count => count + 1);
    } catch (error) {
      setNotice(buildErrorNotice(error));
    }
  };

  return { state, notice, sendCommand };
}
