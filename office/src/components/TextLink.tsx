import { Link, type LinkProps } from 'react-router';

export function TextLink(props: LinkProps) {
  return <Link className="font-medium text-accent hover:underline" {...props} />;
}
