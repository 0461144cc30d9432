import { clsx } from 'clsx';
import { IoAlertCircleOutline, IoCheckmarkCircleOutline } from 'react-icons/io5';
import { useToastStore, type Toast } from '@/store/toastStore';

const TYPES = {
  success: { background: 'bg-toast-success', Icon: IoCheckmarkCircleOutline },
  error: { background: 'bg-toast-error', Icon: IoAlertCircleOutline },
};

function ToastCard({ type, title, detail }: Toast) {
  const { background, Icon } = TYPES[type];

  return (
    <div
      className={clsx(
        'flex min-w-72 max-w-md items-center gap-3 rounded-card px-4 py-3 text-toast-title shadow-lg',
        background,
      )}
    >
      <Icon aria-hidden size={24} className="shrink-0" />
      <div className="min-w-0">
        <p className="font-medium">{title}</p>
        {detail && <p className="text-xs text-toast-detail">{detail}</p>}
      </div>
    </div>
  );
}

export function Toasts() {
  const { toast } = useToastStore();

  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 bottom-6 z-50 mb-[var(--action-bar-height,0)] flex justify-center"
    >
      {toast && <ToastCard {...toast} />}
    </div>
  );
}
