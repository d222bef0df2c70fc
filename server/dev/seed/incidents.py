"""The less ordinary events of the main venue, so that every feature has data."""

from datetime import timedelta

from dev.seed.venue import SeededVenue


async def set_up_offers(venue: SeededVenue) -> None:
    path = f"{venue.path}/happy-hours"
    await venue.manager.post(
        path,
        name="After work",
        discountPercent=20,
        weekdays=[1, 2, 3, 4, 5],
        startTime="17:00",
        endTime="19:00",
    )
    await venue.manager.post(
        path,
        name="Night owls",
        discountPercent=30,
        weekdays=[1, 2, 3, 4, 5, 6, 7],
        startTime="22:00",
        endTime="03:00",
        productIds=[tap.product_id for tap in venue.taps[5:7]],
    )


async def run_incidents(venue: SeededVenue) -> None:
    for incident in [
        _use_service_cards,
        _serve_walk_in_guests,
        _correct_balances,
        _void_pour,
        _manage_stock,
        _handle_age_checks,
        _administer_venue,
    ]:
        venue.world.clock.shift(timedelta(seconds=20))
        await incident(venue)


async def _use_service_cards(venue: SeededVenue) -> None:
    [membership] = (await venue.operator.get("/me"))["memberships"]
    for purpose, taps, volume_ml in [
        ("cleaning", venue.taps[:21], 900),
        ("tasting", venue.taps[:3], 50),
        ("waste", venue.taps[3:4], 400),
    ]:
        batch = await venue.manager.post(
            f"{venue.path}/service-cards", membershipId=membership["id"], purpose=purpose
        )
        for tap in taps:
            await venue.pour(batch["items"][0]["number"], tap, volume_ml)


async def _serve_walk_in_guests(venue: SeededVenue) -> None:
    leaving_guest, staying_guest = await venue.issue_card(), await venue.issue_card()
    for guest in (leaving_guest, staying_guest):
        await venue.verify_age(guest)
        await venue.load_card(guest, 5000, "cash")
        await venue.serve_guest(guest, venue.taps[3], 330)
    await venue.pour(staying_guest.card_number or "", venue.taps[1], 250, overrun_ml=120)
    await venue.operator.post(
        f"/cards/{leaving_guest.card_id}/return",
        expectedRefundMinor=leaving_guest.balance_minor,
        paymentMethod="cash",
    )


async def _correct_balances(venue: SeededVenue) -> None:
    first, second, third = venue.guests[:3]
    await venue.load_card(first, 10_000, "bank_card")
    await venue.load_card(second, 2000, "complimentary")
    post = venue.operator.post
    await post(f"/cards/{first.card_id}/refund", amountMinor=2500, paymentMethod="bank_card")
    await post(f"/cards/{first.card_id}/transfer", targetCardId=second.card_id, amountMinor=1500)
    await post(f"/cards/{second.card_id}/adjust", amountMinor=600, reason="Foamy first pour")
    replacement = await venue.issue_card()
    await post(f"/cards/{third.card_id}/replace", targetCardId=replacement.card_id)


async def _void_pour(venue: SeededVenue) -> None:
    transactions = await venue.manager.get(f"/cards/{venue.guests[3].card_id}/transactions")
    pour = next(item["pour"] for item in transactions["items"] if item["type"] == "pour")
    await venue.manager.post(f"/pours/{pour['id']}/void", reason="The line had just been flushed")


async def _manage_stock(venue: SeededVenue) -> None:
    post = venue.manager.post
    await post(f"/kegs/{venue.taps[1].keg_id}/corrections", remainingMl=2400, reason="Weighed")
    await post(
        f"/taps/{venue.taps[0].id}/replace-keg",
        currentKegId=venue.taps[0].keg_id,
        finishCurrentKeg=True,
        newKeg={"productId": venue.taps[0].product_id, "sizeMl": 30_000},
    )
    for tap in venue.taps[1:4]:
        await post(f"{venue.path}/kegs", productId=tap.product_id, sizeMl=30_000)
    await venue.manager.patch(f"/products/{venue.taps[12].product_id}", pricePer100mlMinor=820)
    seasonal = await post(
        f"{venue.path}/products",
        name="Dovleac",
        style="Pumpkin ale",
        abv=5.8,
        pricePer100mlMinor=540,
        alcoholic=True,
        color="amber",
    )
    await venue.manager.patch(f"/products/{seasonal['id']}", archived=True)


async def _handle_age_checks(venue: SeededVenue) -> None:
    for name in ["Diana Lazăr", "Paul Neagu"]:
        person = await venue.world.create_person(name)
        await person.post(f"{venue.path}/age-verifications")
    guest = await venue.issue_card()
    verification = await venue.verify_age(guest)
    await venue.operator.post(
        f"/age-verifications/{verification['id']}/revoke", reason="ID mismatch"
    )
    await venue.operator.post(
        f"/cards/{venue.guests[4].card_id}/drink-limit-extensions", drinkCount=2
    )


async def _administer_venue(venue: SeededVenue) -> None:
    post = venue.manager.post
    await post(f"{venue.path}/invitations", email="carmen.vlad@example.com", role="operator")
    # The simulator does not know the new key, so this station goes offline.
    await post(f"/stations/{venue.taps[-1].station_id}/api-key")
    await post(f"{venue.path}/cards", cardCount=3)
    await venue.load_card(await venue.issue_card(tagUid="04A22B1A6F5C80"), 5000, "cash")
