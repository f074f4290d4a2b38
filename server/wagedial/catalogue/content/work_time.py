from wagedial.catalogue.content.definitions import Topic, build_question

TIME_TOPIC = Topic(
    id="time",
    title="Time and commute",
    questions=(
        build_question(
            "time.more_hours",
            "Did more pay come with more hours?",
            many="Yes, a lot more.",
            few="A few, and they crept in slowly.",
            same="No, my hours stayed the same.",
            never="I have not had a raise yet.",
        ),
        build_question(
            "time.traded_pay",
            "Have you traded pay for time?",
            glad="Yes, and I would do it again.",
            regret="Yes, but I missed the money.",
            tempted="No, but I think about it.",
            never="No, pay comes first for now.",
        ),
        build_question(
            "time.commute_choice",
            "Has your commute shaped a job choice?",
            left="Yes, I left a job over it.",
            refused="Yes, I turned an offer down.",
            partly="A little.",
            never="Not so far.",
        ),
        build_question(
            "time.commute_feeling",
            "How does your commute feel on most days?",
            own_time="Like time for myself.",
            neutral="I barely notice it.",
            draining="Like an unpaid shift.",
            none="I do not commute.",
        ),
        build_question(
            "time.flexibility",
            "Have you asked for remote days or different hours?",
            accepted="Yes, and I got them.",
            compromise="Yes, and I got part of it.",
            refused="Yes, but the answer was no.",
            never="No, I have not asked.",
        ),
        build_question(
            "time.after_hours",
            "Does work follow you into your free time?",
            daily="Most days.",
            busy_periods="Only in busy periods.",
            set_limits="It did, until I set limits.",
            never="No, it stays at work.",
        ),
        build_question(
            "time.preference",
            "Which would improve your week the most?",
            pay="More pay for the same hours.",
            day_off="One more day off.",
            commute="A shorter commute.",
            schedule="More say over my schedule.",
        ),
    ),
)
