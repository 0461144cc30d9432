import type { IconType } from 'react-icons';
import { Link, type LinkProps } from 'react-router';
import { buttonClasses, type ButtonVariant } from './Button';

interface Props extends LinkProps {
  variant?: ButtonVariant;
  icon?: IconType;
}

export function ButtonLink({ variant, icon: Icon, children, ...link }: Props) {
  return (
    <Link className={buttonClasses(variant)} {...link}>
      {Icon && <Icon aria-hidden size={18} />}
      {children}
    </Link>
  );
}
