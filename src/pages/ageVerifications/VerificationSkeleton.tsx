import { SkeletonCard } from '../../components/states/Skeleton';

export function VerificationSkeleton() {
  return (
    <>
      <SkeletonCard height={136} />
      <SkeletonCard height={240} />
    </>
  );
}
