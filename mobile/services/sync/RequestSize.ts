// How much one request should carry. On a link too slow for a full one to meet its deadline, smaller ones get through.
import { limits } from "@restoration/core/records/limits";

const oneChange = 1 / limits.syncChanges;
/** Mere failures go no lower, or a day without signal would leave the phone sending one change at a time. */
const slowLinkShare = 1 / 64;

export class RequestSize {
  /** The part of a full request, and of a full page. */
  share = 1;
  private ceiling = 1;

  grow() {
    this.share = Math.min(this.ceiling, this.share * 2);
  }

  shrink() {
    this.share = Math.min(this.share, Math.max(slowLinkShare, this.share / 4));
  }

  /** A request of this many changes was refused as too large. */
  keepBelow(count: number) {
    this.ceiling = this.share = Math.min(this.share, Math.floor(count / 2) * oneChange);
  }
}
