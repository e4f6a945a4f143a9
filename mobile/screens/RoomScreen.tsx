// One room: its moisture map, its size, and what is in it.
import type { Material } from "@restoration/core/drying/materials";
import { mapOf, pinAt } from "@restoration/core/drying/moistureMap";
import { describeSize, describeWetParts } from "@restoration/core/drying/roomSize";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Pin } from "@restoration/core/records/pin";
import type { Room } from "@restoration/core/records/room";
import { useMemo, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { JobScreen } from "@/components/readings/JobScreen";
import { usePointSaves } from "@/components/readings/usePointSaves";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { MapCard } from "@/components/rooms/MapCard";
import { PinPanel } from "@/components/rooms/PinPanel";
import { RoomContents } from "@/components/rooms/RoomContents";
import { roomItems } from "@/components/rooms/roomItems";
import { RoomSheet } from "@/components/rooms/RoomSheet";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { Pencil, Ruler } from "@/constants/icons";
import { messageOfFailure } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits, type BuildEdits } from "@/hooks/useSaveEdits";
import type { ScreenProps } from "@/navigation/routes";
import { deletePoint } from "@/services/drying/pointEdits";
import { chamberNameIn } from "@/services/editContext";

type Props = ScreenProps<"Room"> & { log: JobLog };

export function RoomScreen(props: ScreenProps<"Room">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Room">
      {(log) => <OpeningRoom log={log} {...props} />}
    </JobScreen>
  );
}

function OpeningRoom(props: Props) {
  const { record: room, blockedReason } = useEditedRecord(props.log, props.log.rooms, props.route.params.roomId);
  if (room) return <OpenRoom {...props} {...{ room, blockedReason }} />;
  return (
    <Page header={<Header title="Room" onBack={props.navigation.goBack} />}>
      <Notice message="This room has been deleted. Its points are still in their chamber." />
    </Page>
  );
}

function OpenRoom({ log, room, blockedReason, navigation }: Props & { room: Room; blockedReason: string | null }) {
  const { jobId, chamberId, id: roomId } = room;
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const added = usePointSaves(log);
  const scroller = useRef<ScrollView>(null);
  const [chosenId, setChosenId] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  const [failure, setFailure] = useState("");
  const items = useMemo(() => roomItems(log, room), [log, room]);
  const canEdit = blockedReason === null;
  const chosen = canEdit ? items.find(({ id }) => id === chosenId) : undefined;
  const justAdded = items.find(({ id, shape }) => id === added.lastSaved?.id && shape === "unread")?.point;
  const wetParts = describeWetParts(room, lengthUnit);

  // Unlike an action, one of these is not dropped while another is being saved.
  const attempt = (build: BuildEdits) =>
    save(build)
      .then(() => "", messageOfFailure)
      .then(setFailure);
  const pin = (itemId: string, spot: Pin | null) =>
    attempt(
      (context) =>
        items.find(({ id }) => id === itemId)?.pinEdits(context, spot && pinAt(mapOf(log, room), spot)) ?? [],
    );

  function onTap(spot: Pin, material: Material | undefined) {
    setChosenId(undefined);
    const place = { chamberId, roomId, pin: spot };
    if (chosen) return void (chosen.pin ?? pin(chosen.id, spot));
    if (material) return void added.addAnother({ ...material, ...place, name: "", chamberName: "" });
    return navigation.navigate("PointForm", { jobId, ...place });
  }

  const problem = failure || added.problem;
  const footer = (problem || chosen || justAdded) && (
    <>
      <Notice tone="attention" message={problem} />
      {chosen && (
        <PinPanel item={chosen} onPin={(spot) => void pin(chosen.id, spot)} onClose={() => setChosenId(undefined)} />
      )}
      {justAdded && !chosen && (
        <Notice
          tone="progress"
          message={`${added.lastSaved?.title} added`}
          action={{ label: "Undo", onPress: () => void attempt((context) => deletePoint(context, justAdded)) }}
        />
      )}
    </>
  );

  return (
    <Page
      {...{ footer, scroller }}
      header={
        <Header
          title={room.name}
          subtitle={chamberNameIn(log, chamberId)}
          onBack={navigation.goBack}
          actions={
            <IconButton onDark icon={Pencil} label="Edit room" disabled={!canEdit} onPress={() => setIsEditing(true)} />
          }
        />
      }
    >
      <Notice message={blockedReason} />
      <MapCard {...{ log, room, items, chosenId, canEdit, onTap }} onChoose={setChosenId} onMove={pin} />
      <Card>
        <ListRow
          icon={Ruler}
          title={describeSize(room, lengthUnit) || "Not measured"}
          detail={wetParts ? `Wet: ${wetParts}` : "Nothing is recorded as wet"}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
      </Card>
      <BelowTheFold>
        <RoomContents
          {...{ items, canEdit }}
          onChoose={(id) => {
            setChosenId(id);
            scroller.current?.scrollTo({ y: 0, animated: false });
          }}
          onEditPoint={(pointId) => navigation.navigate("PointForm", { jobId, chamberId, roomId, pointId })}
        />
      </BelowTheFold>
      {isEditing && (
        <RoomSheet {...{ log, chamberId, roomId }} onClose={() => setIsEditing(false)} onDeleted={navigation.goBack} />
      )}
    </Page>
  );
}
