// How much one request should carry. On a link too slow for a full one to meet its deadline, smaller ones get through.
import { limits } from "@restoration/core/records/limits";

/** Few enough that a phone takes a page in without a pause that can be felt. */
export const fullPage = 2_000;
/** Failures go no lower, or a day without signal would leave the phone sending one change at a time. */
const slowestLinkShare = 1 / 64;

export class RequestSize {
  private linkShare = 1;
  private ceiling = 1;

  /** The part of a full request to fill. */
  get share() {
    return Math.min(this.linkShare, this.ceiling);
  }

  get pageSize() {
    return Math.ceil(fullPage * this.linkShare);
  }

  grow() {
    this.linkShare = Math.min(1, this.linkShare * 2);
  }

  shrink() {
    this.linkShare = Math.max(slowestLinkShare, this.linkShare / 4);
  }

  /** A request of this many changes was refused as too large. */
  keepBelow(count: number) {
    this.ceiling = Math.min(this.share, count / limits.syncChanges) / 2;
  }
}
